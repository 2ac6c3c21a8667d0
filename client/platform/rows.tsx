import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

export interface RowsHandle {
  scrollToOffset: (to: { offset: number; animated: boolean }) => void;
}

/** A long list that draws only the rows near the screen. */
export function Rows<Item>({
  ref,
  ...props
}: FlashListProps<Item> & { ref?: Ref<RowsHandle> }): ReactElement {
  // New rows arrive at the top, and should be seen there.
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
