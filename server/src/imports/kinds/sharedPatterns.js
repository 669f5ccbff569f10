/**
 * Heading patterns that several kinds use. They match slugs, in order of preference. `exact`
 * patterns name a field outright, and `loose` ones apply only to the columns left over.
 */

export const GENERIC_KEY =
  /^(id|identifier|code|codigo|ref|reference|kennung|identifiant)$/;
// A GIS numbers the rows of each layer from 1, so any other identifier makes a better key.
const GIS_ROW_ID = /^(objectid\d*|ogcfid|[fog]id|featureid|rowid)$/;
export const LOOSE_KEYS = [
  /^(?!object|ogc|feature|row|global|.*(post|zip|phone|house|street|ward|district|area|type|model|dept|status|owner|paid|valid|grid|hybrid)).{2,}(id|number|num|no|nr|nummer|code|ref|key|tag)$/,
  /^(globalid|guid|uuid|uid)$/,
  GIS_ROW_ID,
];
export const NAME = /^(name|nombre|nom|nome|naam|bezeichnung)$/;
export const TYPE =
  /^(type|kind|category|class|tipo|typ|categoria|kategorie|categorie)$/;
export const EMAIL = /^(e?mail|emailaddress|correo|courriel)$/;

export const POSITION_PATTERNS = {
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

export const HOURLY_RATE = {
  exact: [/^(hourlyrate|rate|payrate|wage|stundensatz|tarifa|tauxhoraire)$/],
  loose: [
    /^(?!ot|.*overtime)(hourly|.*(rate|cost|pay|wage|price)(per)?(hour|hr|h)$)/,
  ],
};

/** The X and Y columns that stand in for longitude and latitude. */
export const AXIS_PATTERNS = {
  lat: /^((point|pos|utm|geo|coord[a-z]*)?y(coord[a-z]*)?|northings?|hochwert)$/,
  lng: /^((point|pos|utm|geo|coord[a-z]*)?x(coord[a-z]*)?|eastings?|rechtswert)$/,
};

export const ARCHIVED = { exact: [/^(is)?archived$/] };

export const STATUS_WORD = /status(name|text|desc(ription)?)?$/;

export const OPENING_DATE = {
  exact: [
    /^(date)?(submitted|reported|requested|received|created|open(ed)?)(at|on|date|dt|datetime|time)$/,
    /^(date)?(submitted|reported|requested|received|created|opened)$/,
  ],
  loose: [/^((report|request|creation)?date(time)?|timestamp|fecha|datum)$/],
};
