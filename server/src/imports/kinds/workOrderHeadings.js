import {
  GENERIC_KEY,
  OPENING_DATE,
  POSITION_PATTERNS,
  STATUS_WORD,
} from "./sharedPatterns.js";

/** Matches "Labor", "Labor cost" and "Actual labor total", but no estimate or budget. */
function buildCostPatterns(subject) {
  return {
    exact: [
      new RegExp(
        `^(actual|act|total|tot|wo)?(${subject})(costs?|total|amount|amt|charges?)$`,
      ),
    ],
    loose: [new RegExp(`^(costof)?(${subject})$`)],
  };
}

export const headingPatterns = {
  externalId: {
    exact: [
      /^(oldnumber|externalid)$/,
      /^(workorder|wo|order|job|ticket)(id|number|num|no|nbr|ref)$/,
      /^(number|no|wo|workorder)$/,
      GENERIC_KEY,
    ],
  },
  title: {
    exact: [
      /^(workorder|wo|job)?(title|name)$/,
      /^(summary|subject|shortdescription)$/,
    ],
  },
  description: {
    exact: [/^(workorder|wo|work|job|long)?desc(ription)?$/],
    loose: [
      /^(details?|instructions)$/,
      /^problem(description)?$/,
      /^(notes?|comments?|remarks?)$/,
    ],
  },
  workType: {
    exact: [/^(work|job|workorder|wo)type$|^typeofwork$/],
    loose: [/^(main)?(task|activity)(type|name)?$/, /^type$/],
  },
  category: { exact: [/^(workorder|wo|work)?category$/] },
  priority: { exact: [/^priority$/], loose: [/priority|urgency/] },
  status: {
    exact: [/^(workorder|wo|job)?status$/],
    loose: [STATUS_WORD],
    byValues: /./,
  },
  createdAt: {
    exact: [
      /^(date)?creat(ed?|ion)(at|on|date|dt|datetime)?$/,
      ...OPENING_DATE.exact,
    ],
    loose: OPENING_DATE.loose,
  },
  finishedAt: {
    exact: [
      /^(actual|date)?(finish(ed)?|complet(ed?|ion))(at|on|date|dt|datetime)?$/,
      /^(actual|date)?end(ed)?(at|on|date|dt|datetime)?$/,
      /^(date)?closed?(at|on|date|dt|datetime)?$/,
    ],
  },
  dueDate: {
    exact: [/^(date)?due(date|on|by|dt)?$/],
    loose: [/^(targetdate|deadline)$/],
  },
  ...POSITION_PATTERNS,
  assetTag: {
    exact: [/^asset(tag|id|number|num|no|code|ref)$/],
    loose: [/^asset$/],
  },
  assignees: {
    exact: [/^(assignees?|assignedto)$/],
    loose: [
      /^assigned(crew|staff|workers?|employees?)?$/,
      /^(crew|technicians?|workers?|employees?|staff|(completed|performed|done)by)(name)?$/,
    ],
  },
  quantity: {
    exact: [/^(actual)?(quantity|qty)$/],
    loose: [/^units(accomplished|completed|done)$/],
  },
  laborHours: {
    exact: [/^(actual|act|total|tot)?(labou?r|man|staff|work)(hours|hrs)$/],
    loose: [/^(actual|act|total|tot)?(hours|hrs)(worked)?$/],
  },
  laborCost: buildCostPatterns("labou?r|lab"),
  equipmentCost: buildCostPatterns("equipment|equip|eq|vehicle"),
  materialsCost: buildCostPatterns("materials?|matl?|parts?"),
  outsideCost: buildCostPatterns("outside|contract(ors?)?|vendor"),
  totalCost: {
    exact: [/^(actual|act|wo)?total(actual)?(costs?|amount)$/],
    loose: [/^((actual|job|wo)?costs?|(grand)?total|amount)$/],
  },
};
