/** Joins the parts that are present with a middle dot. */
export function joinFacts(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** `[{ value, label, tone, icon }]` from an enum's labels and optional appearance. */
export function toOptions(labels, appearance = {}) {
  return Object.entries(labels).map(([value, label]) => ({
    value,
    label,
    ...appearance[value],
  }));
}

export function getWorkOrderName({ number, title }) {
  return `#${number} ${title}`;
}

export function getAssigneeNames({ assignees }) {
  return (
    assignees
      .map(({ name, deactivated }) =>
        deactivated ? `${name} (deactivated)` : name,
      )
      .join(", ") || "Unassigned"
  );
}

/** Where an order is: its asset, with a tag that the name lacks, and its address. May be empty. */
export function getWorkOrderPlace({ assetName, assetTag, address }) {
  const needsTag = assetTag && !assetName.includes(assetTag);
  return joinFacts(
    needsTag ? `${assetName} (${assetTag})` : assetName,
    address !== assetName && address,
  );
}
