import type { Point } from '@haulnote/contract/core/place.util';
import type { HeldStreets } from '@haulnote/contract/map/map-page.interface';
import type { ComponentType, PropsWithChildren, ReactNode, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { DeviceServices } from '../core/device.interface';

export type Stroke = { x: number; y: number }[];

export interface Drawing {
  /** On white, since a transparent one vanishes on a dark page. */
  pngBase64: string;
  strokes: Stroke[];
}

/** Fills its parent. To clear it, give it a new key. */
export interface SignaturePadProps {
  onStrokeStart(): void;
  /** Gives everything drawn so far. Reading it takes a moment, and rejects if it fails. */
  onStrokeEnd(drawing: Promise<Drawing>): void;
}

/** Shows for as long as it is mounted. Its bounds are a courtesy: check the answer. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  min?: Date;
  max?: Date;
  locale: string;
  labels: { title: string; confirm: string; cancel: string };
  onPick(value: Date): void;
  onCancel(): void;
}

export interface MapPin extends Point {
  id: string;
  /** Drawn inside the pin. */
  text: string;
  /** Read out by a screen reader. */
  label: string;
  colour: string;
}

/** Drawn over the bundled pack. */
export interface OwnStreets extends HeldStreets {
  /** Where a tile's file lies in the documents folder. */
  pathOf(key: string): string;
  readBase64(key: string): Promise<string>;
}

/** Fills its parent. */
export interface MapProps {
  streets: OwnStreets;
  pins: MapPin[];
  /** What to bring into view. The map moves only when this array is replaced. */
  frame: Point[];
  position: (Point & { label: string }) | null;
  onPinPress(id: string): void;
}

/** Fills its parent with the camera, which must already be allowed. */
export interface ScannerProps {
  /** An invoice's barcode, or an invitation's QR code. */
  format: 'barcode' | 'qr';
  onScan(code: string): void;
  onUnavailable(): void;
}

export interface DeviceViews {
  KeyboardProvider: ComponentType<{ children: ReactNode }>;
  /** Fills its parent, less the part that the keyboard covers. */
  KeyboardAvoider: ComponentType<PropsWithChildren>;
  /** Keeps the focused field above the keyboard and the form's footer. */
  FormScroll: ComponentType<ScrollViewProps & { ref?: Ref<ScrollView> }>;
  /** Rides on top of the keyboard. */
  KeyboardFooter: ComponentType<PropsWithChildren>;
  SignaturePad: ComponentType<SignaturePadProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Scanner: ComponentType<ScannerProps>;
  Map: ComponentType<MapProps>;
}

export interface Device extends DeviceServices {
  views: DeviceViews;
}
