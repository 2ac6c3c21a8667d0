import * as Clipboard from "expo-clipboard";

export async function copyText(text: string): Promise<void> {
  if (!(await Clipboard.setStringAsync(text))) throw new Error("The browser did not allow copying.");
}

export async function shareText(text: string): Promise<"offered" | "copied"> {
  if (!navigator.share) {
    await copyText(text);
    return "copied";
  }
  await navigator.share({ text }).catch((error: Error) => {
    const dismissed = error.name === "AbortError";
    if (!dismissed) throw error;
  });
  return "offered";
}
