import { useNavigation } from "@react-navigation/native";
import {
  buildLines,
  sumFigures,
} from "@townkeep/domain/timesheets/hourLines.js";
import { formatDay } from "@townkeep/domain/timesheets/payPeriods.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import { joinFacts } from "../../utils/text";
import { describeFigures } from "../../utils/timesheets";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import QueryStatus from "../ui/QueryStatus";
import Sheet from "../ui/Sheet";
import Typography from "../ui/Typography";
import HoursRow from "./HoursRow";

function DayEntries({ entries, approvedFigures, onOpen }) {
  const loggedText = describeFigures(sumFigures(buildLines(entries)));
  const approvedText = approvedFigures && describeFigures(approvedFigures);
  return (
    <>
      <Typography variant="secondary">{loggedText}</Typography>
      {approvedText && approvedText !== loggedText ? (
        <Banner
          message={`Approved: ${approvedText}. The difference is an adjustment on a later period.`}
        />
      ) : null}
      {[...entries.logEntries, ...entries.otherHours].map((record) => (
        <HoursRow key={record.id} record={record} onOpen={onOpen} />
      ))}
    </>
  );
}

/** The entries behind one cell of `row`, as they are now. With `isFrozen`, the cell shows approved figures. */
export default function DayEntriesSheet({ row, date, isFrozen, onClose }) {
  const navigation = useNavigation();
  const { memberId } = row;
  const query = useApiQuery("getTimesheetEntries", {
    memberId,
    from: date,
    to: date,
  });
  const figures = row.days.find((day) => day.date === date) ?? {};

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  const footer = (
    <Button
      label="Add hours to this day"
      icon="add"
      variant="tinted"
      grow
      onPress={() => openScreen("NewOtherHours", { memberId, date })}
    />
  );
  return (
    <Sheet
      title={joinFacts(row.memberName, formatDay(date))}
      footer={footer}
      onClose={onClose}
    >
      {query.data ? (
        <DayEntries
          entries={query.data}
          approvedFigures={isFrozen && figures}
          onOpen={openScreen}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Sheet>
  );
}
