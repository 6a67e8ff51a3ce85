// Butcher's charts of the three animals, facing left. Each cut is a rough patch that the animal's
// outline clips, so all three share their patches and their places to tap.
export const WIDTH = 340;
export const HEIGHT = 250;

const oval = (x, y, rx, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
const hoof = (x, width) => `M${x} 231h${width}v9h${-width - 4}z`;
/** Wool: a bulge between each point and the next. */
const curls = (...points) => points.map(([x, y]) => `A17 17 0 0 1 ${x} ${y}`).join("");

const SHOULDER_FOOT = "Q106 140 66 128Q78 104";

// `box` is [x, y, width, height] to tap, at least 44 pt on a 320 pt phone; `label` is a centre,
// and in a `narrow` patch the label is stacked.
const PATCHES = {
  shoulder: {
    path: `M78 0H138Q146 70 142 132${SHOULDER_FOOT} 76 68z`,
    box: [72, 44, 66, 88],
    label: [109, 92],
  },
  brisket: {
    path: "M66 128Q106 140 142 132Q141 160 136 186H50z",
    box: [66, 134, 74, 54],
    label: [107, 155],
  },
  ribs: {
    path: "M138 0H186Q194 70 188 134Q164 135 142 132Q146 70 138 0z",
    box: [138, 44, 54, 90],
    label: [166, 94],
    narrow: true,
  },
  loin: {
    path: "M186 0H290Q274 50 270 88Q230 94 190.5 90Q190 45 186 0z",
    box: [192, 34, 78, 54],
    label: [231, 72],
  },
  tenderloin: {
    path: "M190.5 90Q230 94 270 88Q267 108 267 128Q228 135 188 134Q190 112 190.5 90z",
    box: [192, 88, 78, 54],
    label: [229, 112],
  },
  offal: {
    path: "M142 132Q204 138 267 128Q267 150 268 168L250 200H140L136 186Q141 160 142 132z",
    box: [140, 142, 128, 54],
    label: [202, 156],
  },
  leg: {
    path: "M290 0H340V176Q310 184 280 186L268 168Q264 100 276 52z",
    box: [270, 44, 62, 136],
    label: [297, 108],
    narrow: true,
  },
  bones: {
    path: "M90 186H140V245H90zM280 186Q310 184 340 176V245H280z",
    box: [96, 196, 232, 54],
    label: [216, 216],
  },
};

const OX_PATCHES = {
  hump: {
    path: "M78 0H138Q141 34 142.5 66Q108 74 76 68z",
    box: [78, 16, 60, 54],
    label: [110, 49],
  },
  ...PATCHES,
  shoulder: {
    path: `M76 68Q108 74 142.5 66Q144 100 142 132${SHOULDER_FOOT} 76 68z`,
    box: [72, 70, 66, 62],
    label: [109, 103],
  },
};

/** Dotted lines from the bones' label to the shanks. */
export const BONE_LEADERS = "M134 214H180M252 214H296";

// `behind` and `front` are [colour in the theme's animalColors, path] around the clipped body.
export const DIAGRAMS = {
  ox: {
    patches: OX_PATCHES,
    body:
      "M58 62C70 62 78 56 82 46C90 16 126 14 136 38C140 48 148 52 162 53C200 56 240 52 280 47" +
      "C310 44 328 60 328 92C328 120 319 140 317 160C317 172 323 180 323 190L319 232H301L300 200" +
      "C292 188 277 182 267 168C240 186 180 189 136 179C134 190 131 198 130 206L129 232H111" +
      "L109 204C107 194 104 186 102 179C84 178 72 168 67 150C63 134 54 122 42 112z",
    behind: [
      ["shade", "M84 165h24l-8 40l-3 27h-15l1-28zM258 160l38 20l-11 24l-2 28h-15l1-34z"],
      ["dark", hoof(82, 15) + hoof(268, 15)],
      ["shade", "M312 52C334 56 338 90 336 140h-4C333 96 330 66 310 60z"],
      ["dark", "M334 134c6 10 6 22 0 32c-7-10-6-22 0-32z"],
      ["horn", "M38 60C20 54 14 34 24 12C24 32 32 44 47 52z"],
    ],
    front: [
      [
        "coat",
        "M62 60C54 51 40 51 33 60C26 70 19 92 10 105C5 114 10 124 20 125C30 126 36 121 44 117" +
          "C58 113 69 101 71 87C72 76 69 67 62 60z",
      ],
      ["muzzle", "M12 102C4 113 9 124 20 125C26 125.5 31 124 35 122C32 110 24 103 12 102z"],
      ["horn", "M48 58C62 48 62 30 54 12C72 26 76 50 59 64z"],
      ["shade", "M58 72c7-5 16-4 22 3c-6 7-16 7-22 2z"],
      ["dark", oval(40, 80, 2.8) + oval(16, 112, 1.8, 2.4) + hoof(111, 18) + hoof(301, 18)],
    ],
  },
  goat: {
    patches: PATCHES,
    body:
      "M60 32C72 42 84 52 110 52C150 52 170 56 210 54C240 53 262 48 284 49C312 50 326 66 326 94" +
      "C326 120 316 140 315 160C315 172 321 181 321 190L317 232H305L304 198C294 186 277 180 267 165" +
      "C240 186 180 189 134 177C132 190 128 198 127 206L126 232H114L112 204C110 194 106 186 104 178" +
      "C86 175 74 164 69 146C64 120 52 96 42 72z",
    behind: [
      ["shade", "M88 165h22l-10 40l-2 27h-10l1-28zM260 160l36 20l-13 22l-1 30h-10l1-36z"],
      ["dark", hoof(88, 10) + hoof(272, 10)],
      ["shade", "M304 56C312 44 322 36 334 28C338 46 332 62 320 72z"],
      ["shade", "M38 34C40 12 60 0 84 5C64 8 53 18 49 34z"],
    ],
    front: [
      ["horn", "M15 78h15c0 10-4 19-12 24c2-8-3-15-3-24z"],
      [
        "coat",
        "M62 34C55 26 42 26 35 34C28 43 17 56 8 65C3 72 7 81 16 81C26 81 36 78 46 76" +
          "C58 73 67 62 67 50C67 43 66 38 62 34z",
      ],
      ["horn", "M45 32C50 12 74 4 98 17C76 14 63 22 57 36z"],
      ["shade", "M56 42c12-2 22 6 26 19c-13 1-24-6-26-19z"],
      ["dark", oval(39, 49, 2.6) + oval(10, 69, 1.8, 1.6) + hoof(114, 12) + hoof(305, 12)],
    ],
  },
  sheep: {
    patches: PATCHES,
    body:
      "M56 60" +
      curls([84, 54], [112, 52], [140, 52], [168, 53], [196, 54], [224, 54], [252, 53]) +
      curls([280, 54], [305, 63], [321, 85], [325, 112], [323, 139], [318, 166]) +
      "L319 190L316 232H304L303 198L292 180" +
      curls([266, 171], [240, 176], [213, 179], [186, 179], [159, 178], [132, 178]) +
      "L127 206L126 232H114L112 204L106 178" +
      curls([81, 166], [66, 143], [56, 117], [48, 92]) +
      "z",
    behind: [
      ["light", "M88 165h20l-8 40l-2 27h-10l1-28zM266 165h28l-11 37l-1 30h-10l1-36z"],
      ["dark", hoof(88, 10) + hoof(272, 10)],
      ["shade", oval(327, 108, 12, 30)],
    ],
    front: [
      [
        "dark",
        "M60 52C53 44 39 44 32 53C26 62 16 77 9 87C4 95 9 105 19 105C29 105 38 100 46 97" +
          "C58 92 65 82 65 69C65 62 64 57 60 52z" +
          hoof(114, 12) +
          hoof(304, 12),
      ],
      ["shade", oval(37, 49, 9) + oval(49, 43, 11) + oval(61, 50, 9)],
      ["light", "M54 63c12-2 21 5 25 17c-12 2-23-5-25-17z"],
      ["patch", oval(36, 70, 3.6)],
      ["dark", oval(35.4, 70.2, 2)],
      ["muzzle", oval(11.5, 91, 2.4, 2)],
    ],
  },
};
