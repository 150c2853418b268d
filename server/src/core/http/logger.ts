import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

export interface LogSink {
  write(line: string): void;
}

type LoggedError = Error & { code?: string; constraint?: string; syscall?: string };

// The database, gateways, Node and parsers quote the values that they refuse. Their code says enough.
const describeError = ({ name, code, constraint, syscall, message, stack = '' }: LoggedError) => ({
  type: name,
  code,
  constraint,
  message: code || name === 'SyntaxError' ? [syscall, code ?? name].join(' ').trim() : message,
  stack: stack
    .replace(message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line))
    .join('\n'),
});

/** Addresses hold acceptance tokens and search words, so only a route's pattern is logged. */
export const describeRequest = (request: FastifyRequest): { method: string; route?: string } => ({
  method: request.method,
  route: request.routeOptions.url,
});

export const loggerOptions = (
  { LOG_LEVEL }: Settings,
  sink?: LogSink,
): FastifyServerOptions['logger'] => ({
  level: LOG_LEVEL,
  stream: sink,
  formatters: { level: level => ({ level }) },
  timestamp: () => `,"time":"${new Date().toISOString()}"`,
  serializers: { err: describeError, req: describeRequest },
});
