/** Stands in for expo-widgets' native module, and holds what it would put in the app group's defaults. */
export const appGroup = { layout: null, initialProps: null, timeline: null, updates: 0, isBroken: false };

export function resetAppGroup() {
  Object.assign(appGroup, { timeline: null, updates: 0, isBroken: false });
}

/** UserDefaults crashes on anything that a property list cannot hold. */
function asPropertyList(value) {
  return JSON.parse(
    JSON.stringify(value, (key, inner) => {
      if (inner === null || inner === undefined || Number.isNaN(inner))
        throw new Error(`${key} is ${inner}.`);
      return inner;
    }),
  );
}

export default {
  Widget: class {
    constructor(_name, layout, initialProps) {
      Object.assign(appGroup, { layout, initialProps: asPropertyList(initialProps) });
    }

    updateTimeline(entries) {
      if (appGroup.isBroken) throw new Error('The app group is out of reach.');
      appGroup.timeline = asPropertyList(entries);
      appGroup.updates += 1;
    }
  },
};
