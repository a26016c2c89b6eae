export interface LoggedError {
  code?: string;
  stack: string;
}

/** An error as the log may hold it. Drivers and parsers quote what people typed, so quotations go. */
export function forLog({ code, stack = "" }: NodeJS.ErrnoException): LoggedError {
  const framesAt = stack.search(/\n\s+at /);
  const message = framesAt < 0 ? stack : stack.slice(0, framesAt);
  return { code, stack: message.replace(/["'].*["']/s, "…") + stack.slice(message.length) };
}
