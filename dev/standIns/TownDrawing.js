import { memo } from "react";
import { fontFamilies } from "@townkeep/mobile/src/constants/typography";
import clamp from "lodash/clamp";
import { Line, Polyline, Rect, Svg, Text } from "react-native-svg";

import { PARKS, RIVER, STREETS, toPosition } from "../seed/geography";
import { toScreenPoint } from "./mapProjection";

const COLORS = {
  water: "#BFDDF5",
  park: "#CDE8C9",
  street: "#FFFFFF",
  majorStreet: "#FDF0C4",
  label: "#475569",
  parkLabel: "#166534",
};
const MIN_LABEL_ZOOM = 14;
const LABEL_SPACING = 340;
const LABEL_PROPS = {
  fontSize: 10,
  fontFamily: fontFamilies.semiBold,
  textAnchor: "middle",
};

function renderStreetLabels({ name, start, end }, size) {
  const labelCount = Math.floor(
    Math.hypot(end.x - start.x, end.y - start.y) / LABEL_SPACING,
  );
  const angle = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  return Array.from({ length: labelCount }, (unused, index) => {
    const fraction = (index + 0.6) / labelCount;
    const x = start.x + (end.x - start.x) * fraction;
    const y = start.y + (end.y - start.y) * fraction;
    if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
    return (
      <Text
        key={`${name}${index}`}
        {...LABEL_PROPS}
        fill={COLORS.label}
        dy={3.5}
        transform={`translate(${x} ${y}) rotate(${angle})`}
      >
        {name}
      </Text>
    );
  });
}

/** The sample town's river, parks and streets. */
export default memo(function TownDrawing({ camera, size }) {
  const projectPoint = (point) =>
    toScreenPoint(toPosition(point), camera, size);
  const pixelsPerMeter = projectPoint([1, 0]).x - projectPoint([0, 0]).x;
  const streets = STREETS.map((street) => ({
    ...street,
    start: projectPoint(street.from),
    end: projectPoint(street.to),
  }));
  const parks = PARKS.map(({ name, center, size: [width, height] }) => ({
    name,
    ...projectPoint(center),
    width: width * pixelsPerMeter,
    height: height * pixelsPerMeter,
  }));
  const showsLabels = camera.zoom >= MIN_LABEL_ZOOM;

  return (
    <Svg width={size.width} height={size.height} aria-hidden>
      <Polyline
        points={RIVER.map(projectPoint)
          .map(({ x, y }) => `${x},${y}`)
          .join(" ")}
        fill="none"
        stroke={COLORS.water}
        strokeWidth={110 * pixelsPerMeter}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {parks.map(({ name, x, y, width, height }) => (
        <Rect
          key={name}
          x={x - width / 2}
          y={y - height / 2}
          width={width}
          height={height}
          rx={height / 8}
          fill={COLORS.park}
        />
      ))}
      {streets.map(({ name, start, end, isMajor }) => (
        <Line
          key={name}
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
          stroke={isMajor ? COLORS.majorStreet : COLORS.street}
          strokeWidth={clamp(32 * pixelsPerMeter, 1, 36)}
          strokeLinecap="round"
        />
      ))}
      {showsLabels &&
        streets.flatMap((street) => renderStreetLabels(street, size))}
      {showsLabels &&
        parks.map(({ name, x, y }) => (
          <Text
            key={name}
            {...LABEL_PROPS}
            x={x}
            y={y + 26}
            fill={COLORS.parkLabel}
          >
            {name}
          </Text>
        ))}
    </Svg>
  );
});
