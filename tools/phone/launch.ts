import { constants, createContext, Script } from 'node:vm';
import memoize from 'lodash/memoize';
import { name } from '../../app.json';
import type { Host } from './host';
import { createLayout } from './layout/yoga';
import { createFabric, ROOT_TAG } from './native/fabric';
import { createModules } from './native/modules';
import { animateViews } from './native/views';

export type Launch = Awaited<ReturnType<typeof launch>>;

const compiled = memoize((source: string) => new Script(source, { filename: 'index.bundle' }));

/** Runs a release bundle in a context of its own, which has nothing of Node's. */
export async function launch(source: string, host: Host) {
  const fabric = createFabric(host);
  const views = animateViews(host, fabric, await createLayout(host.handset));
  const context = createContext(constants.DONT_CONTEXTIFY);
  Object.assign(context, host.globals, {
    nativeFabricUIManager: fabric.manager,
    nativeModuleProxy: createModules(host, fabric),
    __nativeComponentRegistry__hasComponent: () => true,
  });
  context.Date.now = host.world.now;
  await host.loop.perform(() => compiled(source).runInContext(context));
  await host.loop.perform(() =>
    context.RN$AppRegistry.runApplication(name, {
      rootTag: ROOT_TAG,
      initialProps: {},
      fabric: true,
    }),
  );
  return { host, fabric, views };
}
