/**
 * The headings that suggest each field, as patterns over slugs and in order of preference.
 * `exact` patterns name the field outright. `loose` ones apply only to the columns left over.
 */
import {
  IMPORT_FIELDS,
  IMPORT_KEY_FIELDS,
} from "@townkeep/domain/importFields.js";

import { toSlug } from "../values/cells.js";

const MAX_HEADING_LENGTH = 100;

const GENERIC_KEY =
  /^(id|identifier|code|codigo|ref|reference|kennung|identifiant)$/;
// A GIS numbers the rows of each layer from 1, so any other identifier makes a better key.
const GIS_ROW_ID = /^(objectid\d*|ogcfid|[fog]id|featureid|rowid)$/;
const LOOSE_KEYS = [
  /^(?!object|ogc|feature|row|global|.*(post|zip|phone|house|street|ward|district|area|type|model|dept|status|owner|paid|valid|grid|hybrid)).{2,}(id|number|num|no|nr|nummer|code|ref|key|tag)$/,
  /^(globalid|guid|uuid|uid)$/,
  GIS_ROW_ID,
];
const NAME = /^(name|nombre|nom|nome|naam|bezeichnung)$/;
const TYPE =
  /^(type|kind|category|class|tipo|typ|categoria|kategorie|categorie)$/;
const EMAIL = /^(e?mail|emailaddress|correo|courriel)$/;

const POSITION_PATTERNS = {
  lat: {
    exact: [/^(lat|latitude?|breite|breitengrad)$/],
    loose: [/latitud|^(gps|geo|wgs84)lat$|^lat(dd|deg|wgs84)$/],
  },
  lng: {
    exact: [/^(lng|lon|long|longitude?|langengrad|laengengrad)$/],
    loose: [
      /longitud|^(gps|geo|wgs84)(lng|long?)$|^(lng|long?)(dd|deg|wgs84)$/,
      /^(lange|laenge)$/,
    ],
  },
  position: {
    exact: [
      /^(position|coordinates|coords|geometry|(the)?geom|wkt|shape|lat(lng|long?))$/,
    ],
  },
  address: {
    exact: [
      /^(address|streetaddress|fulladdress|direccion|adresse?|indirizzo|endereco|adres)$/,
    ],
    loose: [
      /^(?!.*(mail|ip|web)address).*address$/,
      /^(location|standort|ubicacion)$/,
      /^(street|road|strasse|calle|rue)(name)?$/,
      /location$/,
    ],
  },
};

const HOURLY_RATE = {
  exact: [/^(hourlyrate|rate|payrate|wage|stundensatz|tarifa|tauxhoraire)$/],
  loose: [/^hourly|(rate|cost|pay|wage|price)(per)?(hour|hr|h)$/],
};

/** The X and Y columns that stand in for longitude and latitude. */
export const AXIS_PATTERNS = {
  lat: /^((point|pos|utm|geo|coord[a-z]*)?y(coord[a-z]*)?|northings?|hochwert)$/,
  lng: /^((point|pos|utm|geo|coord[a-z]*)?x(coord[a-z]*)?|eastings?|rechtswert)$/,
};

export const HEADING_PATTERNS = {
  assets: {
    tag: {
      exact: [/^(asset)?tag$/, /^asset(id|number|no|code|ref)$/, GENERIC_KEY],
      loose: LOOSE_KEYS,
    },
    name: {
      exact: [NAME, /^(assetname|title|label)$/],
      loose: [/^(?!.*(owner|user|file|ward|district|city)).*name$/],
    },
    type: { exact: [/^assettype$/, TYPE] },
    ...POSITION_PATTERNS,
    notes: {
      exact: [
        /^(notes?|comments?|remarks?|notas|observa[ct]ion(e?s)?|bemerkung(en)?)$/,
        /^(description|descripcion|beschreibung)$/,
      ],
    },
    archived: { exact: [/^(is)?archived$/] },
  },
  equipment: {
    identifier: {
      exact: [
        /^identifier$/,
        /^(equipment|vehicle|unit|fleet|asset)(id|number|no|code|tag)$/,
        GENERIC_KEY,
        /^tag$/,
      ],
      loose: [
        ...LOOSE_KEYS,
        /^(unit|vin|serial|registration|(licen[cs]e)?plate)$/,
      ],
    },
    name: {
      exact: [NAME, /^(equipment|vehicle|item|machine)(name)?$/],
      loose: [/description$/, /^(make(and)?)?model$/],
    },
    type: { exact: [TYPE, /^(equipment|vehicle)(type|class|category)$/] },
    hourlyRate: HOURLY_RATE,
    status: { exact: [/^(status|availability|estado|statut)$/] },
  },
  members: {
    email: {
      exact: [EMAIL],
      loose: [/^(?!.*(manager|supervisor|emergency)).*email/],
    },
    name: {
      exact: [
        /^fullname$/,
        NAME,
        /^(employee|staff|member|worker|person|display)name$/,
      ],
      loose: [/^(employee|staff(member)?|worker|person)$/],
    },
    firstName: {
      exact: [/^(first(name)?|givenname|forename|vorname|prenom)$/],
    },
    lastName: {
      exact: [/^(last(name)?|familyname|surname|nachname|apellidos?)$/],
    },
    phone: {
      exact: [
        /^((tele|cell|mobile)?phone|mobile|cell|tel|telefono?)(number|no)?$/,
      ],
      loose: [/^(?!.*emergency).*(phone|mobile)/],
    },
    role: { exact: [/^(role|rolle|rol|access(level)?)$/] },
    hourlyRate: HOURLY_RATE,
    active: { exact: [/^(is)?active$/, /^(status|aktiv|activo|actif)$/] },
  },
  issues: {
    externalId: {
      exact: [
        /^externalid$/,
        /^(case|ticket|report|issue|(service)?request)(id|number|no|ref)$/,
        GENERIC_KEY,
      ],
      loose: LOOSE_KEYS,
    },
    category: {
      exact: [
        /^category$/,
        /^(complaint|request|issue|problem|report|case|service)(type|category)$/,
        /^servicename$/,
        TYPE,
      ],
    },
    text: {
      exact: [/^(text|description|details?|descripcion|beschreibung)$/],
      loose: [
        /^(?!.*(resolution|closure|status)).*descript/,
        /^(message|comments?|notes?|problem|issue|summary)$/,
        /title$/,
        /^subject$/,
      ],
    },
    ...POSITION_PATTERNS,
    reporterContact: {
      exact: [/^(reporter)?contact$/],
      loose: [
        /^(reporter|caller|resident|contact)(email|phone)$/,
        EMAIL,
        /^(phone|reporter|reportedby)$/,
      ],
    },
    photoUrls: {
      exact: [/^(photo|image|media)(url|link)?s?$/],
      loose: [/^(?!.*clos).*(photo|image|picture)/],
    },
    submittedAt: {
      exact: [
        /^(date)?(submitted|reported|requested|received|created|open(ed)?)(at|on|date|dt|datetime|time)$/,
        /^(date)?(submitted|reported|requested|received|created|opened)$/,
      ],
      loose: [
        /^((report|request|creation)?date(time)?|timestamp|fecha|datum)$/,
      ],
    },
    closedAt: {
      exact: [
        /^(date)?(closed|resolved|completed)(at|on|date|dt|datetime|time)?$/,
        /^(close|closure|completion)date$/,
      ],
    },
    status: { exact: [/^((case|request|ticket|report)?status|openorclosed)$/] },
  },
};

/** "Unit # (fleet)" becomes "unitno". A unit or remark in brackets is no part of the name. */
export function toHeadingSlug(heading) {
  return toSlug(
    String(heading)
      .slice(0, MAX_HEADING_LENGTH)
      .replace(/(?<=.)[([].*[)\]]/, "")
      .replace(/#\s*$/, "no"),
  );
}

/** The number of fields of `kind` that one of `cells` names exactly. */
export function countKnownHeadings(kind, cells) {
  const slugs = cells.map(toHeadingSlug);
  const patternGroups = [
    ...Object.values(HEADING_PATTERNS[kind]).map(({ exact }) => exact),
    ...Object.values(AXIS_PATTERNS).map((pattern) => [pattern]),
  ];
  return patternGroups.filter((patterns) =>
    patterns.some((pattern) => slugs.some((slug) => pattern.test(slug))),
  ).length;
}

/** Whether `heading` names the key of `kind` itself, as "Tag" does and "ID" or "OBJECTID" do not. */
export function isSpecificKeyHeading(kind, heading) {
  const keyField = IMPORT_KEY_FIELDS[kind];
  const slug = toHeadingSlug(heading);
  return (
    keyField === "email" ||
    slug === toSlug(IMPORT_FIELDS[kind][keyField].label) ||
    HEADING_PATTERNS[kind][keyField].exact.some(
      (pattern) => pattern !== GENERIC_KEY && pattern.test(slug),
    )
  );
}
