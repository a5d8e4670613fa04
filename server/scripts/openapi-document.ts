import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import {
  appleNotificationRoute,
  googleNotificationRoute,
  healthRoute,
  verifyPurchaseRoute,
} from '../src/api/routes.js';

export const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'pubSubToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of [verifyPurchaseRoute, appleNotificationRoute, googleNotificationRoute, healthRoute]) {
    registry.registerPath(route);
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Mitsuba purchase check', version: '1.0.0' },
  });
}
