import {
  draggable,
  dropTargetForElements,
} from '@atlaskit/pragmatic-drag-and-drop/element/adapter';
import { setCustomNativeDragPreview } from '@atlaskit/pragmatic-drag-and-drop/element/set-custom-native-drag-preview';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { stopRowsText } from '../stop-rows.locales';

type ElementRef = RefObject<HTMLElement | null>;

export type DropHalf = 'upper' | 'lower';

/** Lets an element be dragged, carrying the stops that `idsOf` then gives. */
export const useStopDrag = (ref: ElementRef, idsOf?: () => string[]): void => {
  const t = useText(stopRowsText);
  const pickUp = useEffectEvent(() => ({ stopIds: idsOf?.() ?? [] }));
  const isEnabled = Boolean(idsOf);
  useEffect(() => {
    if (!ref.current || !isEnabled) return undefined;
    return draggable({
      element: ref.current,
      getInitialData: () => pickUp(),
      onGenerateDragPreview: ({ nativeSetDragImage }) =>
        setCustomNativeDragPreview({
          nativeSetDragImage,
          render: ({ container }) => {
            const badge = container.appendChild(document.createElement('div'));
            badge.className = 'stop-drag-badge';
            badge.textContent = t('stops', { count: pickUp().stopIds.length });
          },
        }),
    });
  }, [ref, isEnabled, t]);
};

/** Lets stops be dropped on an element, and tells over which half of it they are being held. */
export const useStopDrop = (
  ref: ElementRef,
  onDrop?: (stopIds: string[], half: DropHalf) => void,
): DropHalf | null => {
  const [half, setHalf] = useState<DropHalf | null>(null);
  const drop = useEffectEvent((stopIds: string[], at: DropHalf) => onDrop?.(stopIds, at));
  const isEnabled = Boolean(onDrop);
  useEffect(() => {
    const element = ref.current;
    if (!element || !isEnabled) return undefined;
    const halfAt = ({ clientY }: { clientY: number }): DropHalf => {
      const { top, height } = element.getBoundingClientRect();
      return clientY < top + height / 2 ? 'upper' : 'lower';
    };
    return dropTargetForElements({
      element,
      canDrop: ({ source }) => 'stopIds' in source.data,
      onDrag: ({ location }) => setHalf(halfAt(location.current.input)),
      onDragLeave: () => setHalf(null),
      onDrop: ({ source, location }) => {
        setHalf(null);
        drop(source.data.stopIds as string[], halfAt(location.current.input));
      },
    });
  }, [ref, isEnabled]);
  return half;
};
