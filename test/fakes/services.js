import {FakeBlockInput} from './block_input';
import {FakeFormula} from './formula';
import {createHeadlessServices} from './headless_services';
import {FakeMenu} from './menu';

/** The headless fakes plus the native-only components. */
export function createFakeServices({components, ...options}) {
  return {
    ...createHeadlessServices(options),
    components: {
      BlockInput: FakeBlockInput,
      Formula: FakeFormula,
      Menu: FakeMenu,
      NativeTabs: null,
      ...components,
    },
  };
}
