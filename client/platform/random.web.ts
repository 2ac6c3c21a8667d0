// The browser's own `crypto.randomUUID` is missing on plain HTTP, as on an office network.
export { v4 as randomUUID } from "uuid";
