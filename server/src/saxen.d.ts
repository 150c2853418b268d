// The package ships no types.
declare module 'saxen' {
  type Decode = (escaped: string) => string;

  interface Handlers {
    openTag(name: string, attributes: () => Record<string, string | undefined>): void;
    closeTag(name: string): void;
    text(escaped: string): void;
    cdata(text: string): void;
    error(error: Error, context: () => { line: number }): void;
  }

  export class Parser {
    on<Name extends keyof Handlers>(name: Name, handler: Handlers[Name]): this;
    parse(xml: string): void;
    write(chunk: string): this;
    end(): void;
  }

  export const decode: Decode;
}
