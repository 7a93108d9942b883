// The package has no types.
declare module 'saxen' {
  interface Listeners {
    openTag: (name: string, getAttributes: () => Record<string, string>) => void;
    closeTag: () => void;
    text: (text: string, decodeEntities: (text: string) => string) => void;
    cdata: (text: string) => void;
  }

  export class Parser {
    on<Event extends keyof Listeners>(event: Event, listener: Listeners[Event]): void;
    /** Throws when `xml` is not well-formed. */
    parse(xml: string): void;
  }
}
