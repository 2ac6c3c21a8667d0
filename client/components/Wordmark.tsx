import type { ReactElement } from "react";
import { barTextScale } from "@/constants/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

export function Wordmark(): ReactElement {
  return (
    <Row>
      <Icon name="package" size={22} color="accent" />
      <Text variant="heading" color="accent" maxFontSizeMultiplier={barTextScale}>
        Courier
      </Text>
    </Row>
  );
}
