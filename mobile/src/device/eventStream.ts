export { fetch as streamingFetch } from "expo/fetch";

// The eventsource package makes a `MessageEvent` of each event, and React Native has no such global.
if (!("MessageEvent" in globalThis)) {
  class DataEvent extends Event {
    readonly data: unknown;

    constructor(type: string, init: { data: unknown }) {
      super(type);
      this.data = init.data;
    }
  }
  Object.assign(globalThis, { MessageEvent: DataEvent });
}
