import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { "@shared": folder("shared"), "@": folder("client") } },
  test: {
    // The kill trial starts one server after another, which takes minutes on a busy machine.
    testTimeout: 300_000,
    hookTimeout: 120_000,
    // By default it leaves a core idle, which is half of a small machine.
    maxWorkers: Math.min(availableParallelism(), 4),
    globalSetup: ["tests/support/gazetteer-setup.ts", "tests/support/empty-cluster-setup.ts"],
    projects: [
      { extends: true, test: { name: "unit", include: ["tests/unit/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "embedded",
          isolate: false,
          include: ["tests/integration/*.test.ts", "tests/integration/embedded/*.test.ts"],
        },
      },
      {
        extends: true,
        test: {
          name: "postgres",
          isolate: false,
          include: ["tests/integration/*.test.ts", "tests/integration/postgres/*.test.ts"],
          globalSetup: "tests/support/postgres-setup.ts",
        },
      },
    ],
  },
});
