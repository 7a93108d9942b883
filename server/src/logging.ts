import {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
  type LogLevel,
} from 'fastify';

export interface LoggingOptions {
  level: LogLevel;
  /** Receives one line of JSON for each entry. Default: standard output. */
  stream?: { write(line: string): void };
}

/** Replaces Fastify's two entries for each request with one. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const durationMs = Math.round(reply.elapsedTime);
    reply.log.info(
      { req: request, res: reply, err: error ?? undefined, durationMs },
      'request completed',
    );
  }
}

/** Omits the client address, and the URL, which holds a position, a name or a providerId. */
function serializeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the message, in which a driver or a parser can quote request values. */
function serializeError(error: FastifyError): { type: string; message: string; stack: string } {
  const stackFrames = error.stack?.replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  return { type: error.name, message: error.code ?? 'redacted', stack: stackFrames.join('\n') };
}

export function createLoggerConfig(
  options: LoggingOptions,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: { ...options, serializers: { req: serializeRequest, err: serializeError } },
    logController: new RequestLogController(),
  };
}
