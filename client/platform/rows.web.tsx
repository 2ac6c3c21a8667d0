import type { ReactElement } from "react";
import { FlatList, type FlatListProps } from "react-native";

/** FlashList moves recycled rows about on screen, and the Tab key and screen readers would meet them out of order. */
export function Rows<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList initialNumToRender={5} windowSize={4} {...props} />;
}
