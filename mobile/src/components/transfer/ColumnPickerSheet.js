import { useState } from "react";
import { containsSearchText } from "@townkeep/domain/searchText.js";
import xor from "lodash/xor";

import Button from "../ui/Button";
import OptionSheet from "../ui/OptionSheet";
import Typography from "../ui/Typography";

export function describeColumn({ heading, example }) {
  return { title: heading, subtitle: example || "Empty" };
}

/** Chooses one of `fileColumns`, or with `canJoin` several. `onSelect` receives a heading, or a list of them. */
export default function ColumnPickerSheet({
  fileColumns,
  headings,
  canJoin,
  onSelect,
  ...sheetProps
}) {
  const [searchText, setSearchText] = useState("");
  const [joinedHeadings, setJoinedHeadings] = useState(
    headings.length > 1 ? headings : undefined,
  );
  const items = fileColumns
    .filter(({ heading }) => containsSearchText(heading, searchText))
    .map((column) => ({ ...column, id: column.heading }));

  function handleJoin() {
    sheetProps.onClose();
    onSelect(joinedHeadings.length > 0 ? joinedHeadings : null);
  }

  const footer = joinedHeadings ? (
    <Button label="Use these columns" grow onPress={handleJoin} />
  ) : (
    <Button
      label="Join several columns"
      icon="link-outline"
      variant="outlined"
      grow
      onPress={() => setJoinedHeadings(headings)}
    />
  );

  return (
    <OptionSheet
      {...sheetProps}
      list={{ query: { data: fileColumns }, items }}
      searchText={searchText}
      onSearch={setSearchText}
      describeItem={describeColumn}
      selectedIds={joinedHeadings}
      onSelect={({ heading }) =>
        joinedHeadings
          ? setJoinedHeadings(xor(joinedHeadings, [heading]))
          : onSelect(heading)
      }
      footer={canJoin ? footer : undefined}
    >
      {joinedHeadings && (
        <Typography variant="secondary">
          {joinedHeadings.join(" + ") ||
            "Tick the columns in the order in which they are read."}
        </Typography>
      )}
    </OptionSheet>
  );
}
