import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Row } from "./Layout";
import { Pill } from "./Pill";
import { Text } from "./Text";

/** Put one in a screen to set its header's title, or the buttons at its right. Draws nothing in place. */
export function HeaderOptions({ title, right }: { title?: string; right?: ReactNode }): null {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => right, ...(title && { title }) });
  }, [navigation, title, right]);
  return null;
}

/** The heading of a role's first tab, whose header holds only the wordmark. */
export function HomeHeading({ title, role }: { title: string; role: "Vendor" | "Operator" }): ReactElement {
  return (
    <Row between wrap>
      <Text variant="title" numberOfLines={2}>
        {title}
      </Text>
      <Pill label={role} tone="accent" />
    </Row>
  );
}
