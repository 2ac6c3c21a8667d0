import { Refusal } from "../refusal";
import { listEventRows } from "../storage/events";
import { renderReceipt } from "../templates/receipt";
import type { Context, Viewer } from "./context";
import { showPhoto } from "./photos";
import { showOwnRequest } from "./reading";

export async function showReceipt(context: Context, viewer: Viewer, id: string): Promise<string> {
  const request = await showOwnRequest(context, viewer, id);
  const { operator, agreed_amount, ended_at, proof_photo_path } = request;
  if (!operator || !agreed_amount || !ended_at || !proof_photo_path) {
    throw new Refusal("illegal_move", "Only a delivered request has a receipt.");
  }
  return renderReceipt({
    ...request,
    operator,
    agreed_amount,
    ended_at,
    proof: await showPhoto(context, viewer, proof_photo_path),
    log: await listEventRows(context.database.db, id, 0, Number.MAX_SAFE_INTEGER),
    time_zone: viewer.time_zone,
  });
}
