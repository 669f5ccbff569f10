/** The sample town's people, equipment and kinds of work. */
import { SAMPLE_LOGINS } from "./logins.js";

// prettier-ignore
export const STAFF = [
  { ...SAMPLE_LOGINS.supervisor, role: "supervisor", hourlyRate: 41.5, phone: "413-555-0112" },
  { ...SAMPLE_LOGINS.field, hourlyRate: 32, phone: "413-555-0134" },
  { name: "Tom Whitaker", email: "tom@alderfalls.example", hourlyRate: 28, phone: "413-555-0147" },
  { name: "Luis Peña", email: "luis@alderfalls.example", hourlyRate: 28.15, phone: "413-555-0151" },
  { name: "Grace Lindqvist", email: "grace@alderfalls.example", hourlyRate: 35.75, phone: "413-555-0168" },
  { name: "Marcus Bell", hourlyRate: 24, phone: "413-555-0173" },
  { name: "Priya Nair", hourlyRate: 22.5 },
  { name: "Owen Kowalski", hourlyRate: 26.5 },
  { name: "Nadia Haddad", hourlyRate: 29.25 },
  { name: "Walter Dunn", hourlyRate: 30, active: false },
];

// prettier-ignore
export const EQUIPMENT = [
  { name: "Dump truck", type: "Truck", identifier: "T-04", hourlyRate: 65 },
  { name: "Bucket truck", type: "Truck", identifier: "T-09", hourlyRate: 82.5, status: "in_use" },
  { name: "Pickup", type: "Truck", identifier: "T-12", hourlyRate: 24 },
  { name: "Excavator", type: "Excavator", identifier: "E-02", hourlyRate: 96 },
  { name: "Plate compactor", type: "Compactor", identifier: "C-01", hourlyRate: 12.75 },
  { name: "Ride-on mower", type: "Mower", identifier: "M-03", hourlyRate: 21 },
  { name: "Wood chipper", type: "Chipper", identifier: "W-01", hourlyRate: 38 },
  { name: "Street sweeper", type: "Sweeper", identifier: "S-01", hourlyRate: 110, status: "out_of_service" },
];

// prettier-ignore
export const JOB_KINDS = [
  { category: "road", title: "Patch pothole", workTypeName: "Pothole patching", crewName: "Road crew", quantities: [2, 3, 4, 5, 6, 8, 12], weight: 3, description: "About 60 cm across and deepening. Square the edges, fill and compact.", equipment: "T-04", material: { desc: "Cold patch, 50 lb bag", unitCost: 18.5 }, note: "Cut back to sound asphalt, filled in two lifts and compacted." },
  { category: "road", title: "Clear storm drain", workTypeName: "Catch basin cleaning", crewName: "Signs and drains", quantities: [1, 2, 4], description: "Water stands across the lane after rain. Lift the grate and clear the sump.", equipment: "T-12", note: "Sump was full of leaves and grit. Flushed; it runs freely." },
  { category: "road", title: "Replace sidewalk slab", workTypeName: "Sidewalk repair", crewName: "Road crew", quantities: [25, 50, 75], description: "Roots have lifted the slab by 4 cm. Trip hazard.", equipment: "E-02", material: { desc: "Concrete mix, 80 lb bag", unitCost: 7.25 }, note: "Roots trimmed and slab poured. Cones stay until it cures." },
  { category: "road", title: "Reset stop sign", workTypeName: "Sign repair", crewName: "Signs and drains", quantities: [1], description: "Struck by a vehicle. The police report is on file for the claim.", equipment: "T-12", material: { desc: "Sign post, 10 ft", unitCost: 46 }, note: "New post set and the sign face reused." },
  { category: "lighting", title: "Replace streetlight lamp", workTypeName: "Streetlight repair", crewName: "Lighting crew", quantities: [1], description: "Dark at night. Check the photocell before changing the head.", equipment: "T-09", material: { desc: "LED head, 60 W", unitCost: 142 }, note: "Driver had failed. New head fitted and tested." },
  { category: "lighting", title: "Fix flickering streetlight", workTypeName: "Streetlight repair", crewName: "Lighting crew", quantities: [1], description: "Cycles on and off through the night.", equipment: "T-09", material: { desc: "Photocell", unitCost: 14.9 }, note: "Photocell replaced and a loose neutral tightened." },
  { category: "common_space", title: "Repair bench", workTypeName: "Bench and playground repair", crewName: "Parks crew", description: "Two slats are split and a bolt is exposed.", equipment: "T-12", material: { desc: "Oak slat, 6 ft", unitCost: 22.4 }, note: "Slats replaced, sanded and oiled." },
  { category: "common_space", title: "Remove fallen limb", workTypeName: "Tree work", crewName: "Parks crew", quantities: [1, 2], description: "A large maple limb lies across the path.", equipment: "W-01", note: "Cut up and chipped. The rest of the tree looks sound." },
  { category: "other", title: "Remove graffiti", workTypeName: "Graffiti removal", crewName: "Parks crew", quantities: [10, 20, 40], description: "Spray paint on the signal cabinet.", equipment: "T-12", material: { desc: "Graffiti remover, 1 qt", unitCost: 16.8 }, note: "Came off with two passes." },
];

export const REPORT_TEXTS = {
  road: [
    "The drain is blocked and the whole corner floods when it rains.",
    "Sidewalk is lifted by a tree root. My mother tripped on it yesterday.",
    "The crosswalk paint has worn away and drivers don't stop.",
    "Stop sign is leaning badly after the plow went by.",
  ],
  lighting: [
    "Streetlight has been out for a week. It is very dark by the bus stop.",
    "The lamp outside my house flickers all night.",
    "Cover is hanging off the base of the lamp post and wires are showing.",
  ],
  common_space: [
    "One of the swings has a broken chain.",
    "Trash can by the entrance is overflowing.",
    "A big branch came down across the footpath in the wind.",
  ],
  other: [
    "Someone dumped a mattress and two tires on the verge.",
    "Graffiti on the side of the bus shelter.",
  ],
};

export const POTHOLE_REPORT_TEXTS = [
  "Huge pothole in the eastbound lane outside the bakery. Cars are swerving around it.",
  "Hit a pothole here this morning and lost a hubcap.",
  "Deep pothole, dangerous for bikes.",
  "The pothole near the bakery has doubled in size since the freeze.",
  "Pothole full of water so you can't see how deep it is.",
  "Please fix the hole in the road here. The school bus hits it every day.",
];

export const REPORTERS = [
  "Helen Park, helen.park@mail.example",
  "413-555-0188",
  "j.alvarez@mail.example",
  "Sam Whitcomb, 413-555-0126",
  null,
];
