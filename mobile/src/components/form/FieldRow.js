import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import Row from "../ui/Row";

/** Puts fields side by side while each can be `minWidth` wide. */
export default function FieldRow({ minWidth = 240, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.cell, { flexBasis: minWidth * fontScale }]}>
              {child}
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
});
