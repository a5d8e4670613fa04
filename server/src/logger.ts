import { type DestinationStream, type Level, type Logger, pino, stdSerializers } from 'pino';

/** Keeps an error's type, message and stack. Libraries attach request bodies and clients as other properties. */
function serializeError(error: Error): object {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
