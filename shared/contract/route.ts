import type { z } from "zod";
import type { Role } from "../rules/lifecycle";

export interface Route {
  method: "get" | "post" | "patch" | "delete";
  path: string;
  summary: string;
  /** Who may call: anyone, any signed-in account, any account with a profile, or one role. */
  access: "public" | "account" | "profile" | Role;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Takes one multipart `file` of at most this many bytes. `body` then describes the other parts. */
  upload?: number;
  /** The JSON it answers with. With neither this nor `produces`, it answers 204. */
  output?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
  creates?: true;
}

export function route<const Definition extends Route>(definition: Definition): Definition {
  return definition;
}

export function successStatus({ creates, output, produces }: Route): number {
  if (creates) return 201;
  return output || produces ? 200 : 204;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type Params<R extends Route> = Record<ParamNames<R["path"]>, string>;
/** A part of a call as the caller writes it. */
export type Input<R extends Route, Part extends "query" | "body"> = R[Part] extends z.ZodType
  ? z.input<R[Part]>
  : undefined;
/** The same part once it has been validated. */
export type Parsed<R extends Route, Part extends "query" | "body"> = R[Part] extends z.ZodType
  ? z.output<R[Part]>
  : undefined;
export type Output<R extends Route> = R["output"] extends z.ZodType ? z.output<R["output"]> : void;

export function pathFor(definition: Route, params: Record<string, string> = {}): string {
  return definition.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ""));
}
