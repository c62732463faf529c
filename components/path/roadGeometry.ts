/** A point on the road's centre line. `slope` is dx/dy. */
export type Waypoint = { x: number; y: number; slope: number };

/** SVG path data in the coordinates of the whole list. Each stone path has one shade. */
type RoadPaths = { centerLine: string; stones: [string, string] };

export const ROAD_WIDTH = 68;
const STONE_ROW_HEIGHT = 15;
/** Stones are drawn this much smaller on each side; a round-joined stroke fills part of the gap. */
const STONE_INSET = 4.5;
/** Distances from the centre line to the stone edges, for alternating rows. */
const STONE_EDGES = [
  [-31, -10, 10, 31],
  [-31, -17, 0, 17, 31],
];

/** Interpolates a cubic Hermite spline through `waypoints`, which ascend by y. */
export function getRoadPoint(waypoints: Waypoint[], y: number): Waypoint {
  const endIndex = waypoints.findIndex((waypoint) => waypoint.y > y);
  if (endIndex <= 0) {
    return { x: waypoints[endIndex === 0 ? 0 : waypoints.length - 1].x, y, slope: 0 };
  }
  const start = waypoints[endIndex - 1];
  const end = waypoints[endIndex];
  const height = end.y - start.y;
  const meanSlope = (end.x - start.x) / height;
  const quadratic = 3 * meanSlope - 2 * start.slope - end.slope;
  const cubic = start.slope + end.slope - 2 * meanSlope;
  const t = (y - start.y) / height;
  return {
    x: start.x + height * t * (start.slope + t * (quadratic + t * cubic)),
    y,
    slope: start.slope + t * (2 * quadratic + 3 * t * cubic),
  };
}

/** A repeatable value from -1 to 1, so that adjacent list rows draw the same stones. */
function getNoise(seed: number): number {
  return (Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function formatPoint({ x, y, slope }: Waypoint, lateralOffset: number): string {
  const offsetX = lateralOffset / Math.hypot(1, slope);
  return `${(x + offsetX).toFixed(1)} ${(y - offsetX * slope).toFixed(1)}`;
}

/** Returns the road between `top` and `bottom`, with enough overscan to be clipped there. */
export function createRoadPaths(waypoints: Waypoint[], top: number, bottom: number): RoadPaths {
  const firstRow = Math.floor((top - ROAD_WIDTH / 2) / STONE_ROW_HEIGHT);
  const endY = Math.min(bottom + ROAD_WIDTH / 2, waypoints[waypoints.length - 1].y);
  const centerPoints: string[] = [];
  const stones: RoadPaths["stones"] = ["", ""];

  for (let row = firstRow; row <= Math.ceil(endY / STONE_ROW_HEIGHT); row++) {
    const center = getRoadPoint(waypoints, row * STONE_ROW_HEIGHT);
    const insetY = STONE_INSET / Math.hypot(1, center.slope);
    const upper = getRoadPoint(waypoints, center.y + insetY);
    const lower = getRoadPoint(waypoints, center.y + STONE_ROW_HEIGHT - insetY);
    const edges = STONE_EDGES[Math.abs(row) % 2].map((edge) => edge + 2 * getNoise(row * 7 + edge));
    centerPoints.push(formatPoint(center, 0));

    for (let column = 1; column < edges.length; column++) {
      const left = edges[column - 1] + STONE_INSET;
      const right = edges[column] - STONE_INSET;
      const corners = [
        formatPoint(upper, left),
        formatPoint(upper, right),
        formatPoint(lower, right),
        formatPoint(lower, left),
      ];
      stones[Math.abs(getNoise(row * 5 + column)) > 0.5 ? 0 : 1] += `M${corners.join("L")}Z`;
    }
  }
  return { centerLine: `M${centerPoints.join("L")}`, stones };
}
