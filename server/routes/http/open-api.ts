import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import { routes } from "@shared/contract";
import { ErrorBody } from "@shared/contract/errors";
import { successStatus, type Route } from "@shared/contract/route";

const JSON_TYPE = "application/json";
const FILE = z.string().meta({ format: "binary" });
const WRITE_HEADERS = z.object({
  "Idempotency-Key": z.string().optional(),
  "X-Device-Time": z.iso.datetime().optional(),
});
const FAILURE = z.object({ error: ErrorBody }).meta({ id: "Failure" });

function describe(operationId: string, route: Route): RouteConfig {
  const params = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  const body = route.upload ? z.object({ ...route.body?.shape, file: FILE }) : route.body;
  const answer = route.output ?? (route.produces && FILE);
  return {
    operationId,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, "{$1}"),
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === "public" ? [] : [{ session: [] }],
    request: {
      params: z.object(Object.fromEntries(params)),
      query: route.query,
      headers: route.method === "get" ? undefined : WRITE_HEADERS,
      body: body && { content: { [route.upload ? "multipart/form-data" : JSON_TYPE]: { schema: body } } },
    },
    responses: {
      [successStatus(route)]: {
        description: "Success",
        content: answer ? { [route.produces ?? JSON_TYPE]: { schema: answer } } : undefined,
      },
      default: { description: "Failure", content: { [JSON_TYPE]: { schema: FAILURE } } },
    },
  };
}

export function openApiDocument(): Record<string, unknown> {
  const generator = new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "session",
      component: { type: "http", scheme: "bearer" },
    },
    ...Object.entries<Route>(routes).map(([name, route]) => ({
      type: "route" as const,
      route: describe(name, route),
    })),
  ]);
  return {
    ...generator.generateDocument({ openapi: "3.1.0", info: { title: "Courier Marketplace", version: "1" } }),
  };
}
