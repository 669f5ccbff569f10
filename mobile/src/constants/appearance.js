/** The tone and icon of each enum value. Labels are in the domain's enums.js. */

export const STATUS_APPEARANCE = {
  open: { tone: "blue", icon: "ellipse-outline" },
  in_progress: { tone: "orange", icon: "construct" },
  on_hold: { tone: "violet", icon: "pause" },
  completed: { tone: "green", icon: "checkmark-circle" },
  cancelled: { tone: "grey", icon: "close-circle" },
};

export const PRIORITY_APPEARANCE = {
  low: { tone: "grey", icon: "arrow-down" },
  normal: { tone: "blue", icon: "remove" },
  high: { tone: "amber", icon: "arrow-up" },
  urgent: { tone: "red", icon: "flame" },
};

export const CATEGORY_APPEARANCE = {
  road: { tone: "blue", icon: "car-outline" },
  common_space: { tone: "green", icon: "leaf-outline" },
  lighting: { tone: "amber", icon: "bulb-outline" },
  other: { tone: "violet", icon: "shapes-outline" },
};

export const ISSUE_STATE_APPEARANCE = {
  new: { tone: "blue", icon: "mail-unread" },
  converted: { tone: "green", icon: "checkmark-circle" },
  duplicate: { tone: "violet", icon: "copy" },
  rejected: { tone: "grey", icon: "close-circle" },
};

export const EQUIPMENT_STATUS_APPEARANCE = {
  available: { tone: "green", icon: "checkmark-circle" },
  in_use: { tone: "orange", icon: "construct" },
  out_of_service: { tone: "red", icon: "ban" },
};
