import {FakeFormula} from './formula';
import {createHeadlessServices} from './headless_services';
import {FakeMenu} from './menu';

/** The headless fakes plus the native-only components. */
export function createFakeServices({components, ...options}) {
  return {
    ...createHeadlessServices(options),
    components: {
      Formula: FakeFormula,
      Menu: FakeMenu,
      NativeTabs: null,
      ...components,
    },
  };
}
