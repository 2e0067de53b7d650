import {
  AmbientLight,
  DirectionalLight,
  DoubleSide,
  Group,
  LatheGeometry,
  Mesh,
  MeshPhongMaterial,
  OrthographicCamera,
  Scene,
  Vector2,
  WebGLRenderer,
} from 'three';

const SEGMENT_COUNT = 64;
const MAX_PIXEL_RATIO = 2;
/** Keeps a face that is turned away from the light in its colour. */
const EMISSIVE_RATIO = 0.45;
const SLICE_HALF_THICKNESS = 0.04;

/** Returns the profiles, as [position, distance] pairs, of each face of the solid between `sections`. */
function listProfiles(sections, hasHole) {
  const getSide = (name) => sections.map((section) => [section.position, section[name]]);
  const getEnd = ({ position, inner, outer }) => [
    [position, inner],
    [position, outer],
  ];
  const profiles = [getSide('outer'), getEnd(sections[0]), getEnd(sections.at(-1))];
  return hasHole ? [getSide('inner'), ...profiles] : profiles;
}

function createMeshes({ axis, hasHole, slice }, sections, material) {
  // A lathe turns about y, starting from +z. This starts it from the region instead.
  const startAngle = ((slice.outer < 0 === (axis === 'x') ? 1 : -1) * Math.PI) / 2;
  return listProfiles(sections, hasHole).map((profile) => {
    const points = profile.map(([position, distance]) => new Vector2(Math.abs(distance), position));
    const geometry = new LatheGeometry(points, SEGMENT_COUNT, startAngle);
    return new Mesh(axis === 'x' ? geometry.rotateZ(-Math.PI / 2) : geometry, material);
  });
}

/** Draws the lit surfaces on `canvas`. Returns null where WebGL is unavailable. */
export function createSolidRenderer(canvas) {
  const context = canvas.getContext('webgl2', { alpha: true, antialias: true });
  if (!context) return null;
  const renderer = new WebGLRenderer({ canvas, context });
  renderer.setPixelRatio(Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO));
  const camera = new OrthographicCamera();
  camera.position.z = 10;
  const light = new DirectionalLight(undefined, 2.2);
  light.position.set(-1, 2, 2.5);
  const group = new Group();
  const scene = new Scene().add(group, light, new AmbientLight(undefined, 0.8));
  const sliceMaterial = new MeshPhongMaterial({ side: DoubleSide });
  const solidMaterial = new MeshPhongMaterial({
    side: DoubleSide,
    transparent: true,
    opacity: 0.24,
    depthWrite: false,
    specular: 'gray',
  });

  return {
    setModel(model) {
      group.children.forEach(({ geometry }) => geometry.dispose());
      const sliceSections = [-SLICE_HALF_THICKNESS, SLICE_HALF_THICKNESS].map((offset) => ({
        ...model.slice,
        position: model.slice.position + offset,
      }));
      group
        .clear()
        .add(
          ...createMeshes(model, model.sections, solidMaterial),
          ...createMeshes(model, sliceSections, sliceMaterial),
        );
    },

    setSize: (width, height) => renderer.setSize(width, height, false),

    draw({ rotation, bounds }, sweepRatio, palette) {
      solidMaterial.color.set(palette.primary);
      sliceMaterial.color.set(palette.info);
      for (const { color, emissive } of [solidMaterial, sliceMaterial])
        emissive.copy(color).multiplyScalar(EMISSIVE_RATIO);
      group.rotation.copy(rotation);
      // A lathe's triangles are ordered by angle, so a prefix of them is a partial sweep.
      const segmentCount = Math.round(sweepRatio * SEGMENT_COUNT);
      for (const { geometry } of group.children)
        geometry.setDrawRange(0, (geometry.index.count / SEGMENT_COUNT) * segmentCount);
      Object.assign(camera, bounds).updateProjectionMatrix();
      renderer.render(scene, camera);
    },
  };
}
