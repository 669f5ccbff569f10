import { StyleSheet } from "react-native";
import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";
import { formatNumber } from "@townkeep/domain/format.js";

import { palette } from "../../constants/colors";
import { corners } from "../../constants/corners";
import { space } from "../../constants/spacing";
import HeroCard from "../ui/HeroCard";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";
import Greeting from "./Greeting";

export default function OfficeHero({ countsByStatus, onOpenStatus }) {
  return (
    <HeroCard>
      <Greeting />
      {countsByStatus && (
        <Row wrap align="stretch">
          {Object.entries(WORK_ORDER_STATUS_LABELS).map(([status, label]) => (
            <Touchable
              key={status}
              onPress={() => onOpenStatus(status)}
              style={styles.count}
              hoverStyle={styles.hovered}
            >
              <Typography variant="figure" color="onNavy">
                {formatNumber(countsByStatus[status])}
              </Typography>
              <Typography variant="caption" color="onNavyMuted">
                {label}
              </Typography>
            </Touchable>
          ))}
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    minWidth: 84,
    alignItems: "center",
    padding: space.sm,
    borderRadius: corners.control,
    backgroundColor: palette.onNavyFaintFill,
  },
  hovered: { backgroundColor: palette.onNavyFill },
});
