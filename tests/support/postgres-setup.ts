import type { TestProject } from "vitest/node";
import { startCluster } from "./postgres";

declare module "vitest" {
  interface ProvidedContext {
    /** Set only in the project that runs on PostgreSQL. */
    postgresUrl: string;
  }
}

export default async function setup(project: TestProject) {
  // A zone and a date style that the server must not inherit.
  const cluster = await startCluster(["fsync=off", "timezone=Asia/Kathmandu", "datestyle=German"]);
  project.provide("postgresUrl", cluster.url);
  return cluster.remove;
}
