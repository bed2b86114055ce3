import Supercluster from "supercluster";

const CLUSTER_RADIUS = 34;
const DEGREES_PER_WORLD = 360;
// Level 0 is coarser than the whole plan needs, for a large screen that would hold too many markers.
const FIT_LEVEL = 2;
// Absorbs rounding in a scale that was calculated from a level.
const LEVEL_TOLERANCE = 1e-6;

/**
 * Clusters `pins` at each level of zoom. Each level doubles the scale.
 * A marker is `{ key, x, y }` with either `pin`, or `clusterId`, `pinCount` and `defectCount`.
 */
export function createPinIndex(pins, { planWidth, planHeight, minScale, maxScale }) {
  // Supercluster takes coordinates on a globe. The plan is laid on one degree at the equator, where
  // its projection is linear.
  const longSide = Math.max(planWidth, planHeight);
  const [longitudeSpan, latitudeSpan] = [planWidth / longSide, -planHeight / longSide];
  const baseScale = minScale / 2 ** FIT_LEVEL;
  const getLevel = (scale) => Math.floor(Math.log2(scale / baseScale) + LEVEL_TOLERANCE);
  const maxLevel = getLevel(maxScale);

  const index = new Supercluster({
    maxZoom: maxLevel,
    radius: CLUSTER_RADIUS,
    extent: longSide * baseScale * DEGREES_PER_WORLD,
    map: (pin) => ({ defectCount: pin.status === "defect" ? 1 : 0 }),
    reduce: (cluster, member) => {
      cluster.defectCount += member.defectCount;
    },
  }).load(
    pins.map((pin) => ({
      properties: pin,
      geometry: { type: "Point", coordinates: [pin.x * longitudeSpan, pin.y * latitudeSpan] },
    })),
  );

  function buildMarker({ properties, geometry }) {
    if (!properties.cluster) {
      return { key: properties.id, x: properties.x, y: properties.y, pin: properties };
    }
    return {
      key: `cluster-${properties.cluster_id}`,
      x: geometry.coordinates[0] / longitudeSpan,
      y: geometry.coordinates[1] / latitudeSpan,
      clusterId: properties.cluster_id,
      pinCount: properties.point_count,
      defectCount: properties.defectCount,
    };
  }

  return {
    getLevel,

    /** The markers at `level` between the positions `topLeft` and `bottomRight`. */
    listMarkers(level, topLeft, bottomRight) {
      const bounds = [
        topLeft.x * longitudeSpan,
        bottomRight.y * latitudeSpan,
        bottomRight.x * longitudeSpan,
        topLeft.y * latitudeSpan,
      ];
      return index.getClusters(bounds, level).map(buildMarker);
    },

    listClusterPins: (clusterId) =>
      index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties),

    /** The scale at which the cluster splits; null when its pins overlap at every zoom. */
    getExpansionScale(clusterId) {
      const level = index.getClusterExpansionZoom(clusterId);
      return level > maxLevel ? null : baseScale * 2 ** level;
    },
  };
}
