import sharp from "sharp";
import { LIMITS } from "@shared/rules/limits";
import { invalid, Refusal } from "../refusal";

// Only these three decoders ever see an upload. Sharp would otherwise also take SVG, TIFF and more.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});
sharp.cache(false);

const TOO_MANY_PIXELS = /pixel limit/;

/** An upright JPEG of bounded size with no metadata, so no position or device is given away. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: LIMITS.photoPixels, failOn: "error" })
      .rotate()
      .resize(LIMITS.photoEdge, LIMITS.photoEdge, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch (error) {
    throw TOO_MANY_PIXELS.test(String(error))
      ? new Refusal("too_large", `A photo can have at most ${LIMITS.photoPixels / 1e6} megapixels.`)
      : invalid({ file: "That file is not a whole JPEG, PNG or WebP image." });
  }
}
