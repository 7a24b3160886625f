import type { Page } from '@playwright/test';

export interface RenderCounts {
  /** How many components are mounted in the whole app. */
  mountedCount: number;
  /** Renders since the previous `takeRenderCounts`, by component name. Mounts are included. */
  rendersByName: Record<string, number>;
}

/** Runs in the page. It finds the components that rendered in a commit as React DevTools does. */
function installDevToolsHook(): void {
  const PERFORMED_WORK_FLAG = 1;
  // React's tags for function, class, forwardRef and simple memo components.
  const COMPONENT_TAGS = [0, 1, 11, 15];
  let rendersByName = {};
  let appRoot;

  function getChildren(fiber) {
    const children = [];
    for (let child = fiber.child; child; child = child.sibling) children.push(child);
    return children;
  }

  function countRenders(fiber): void {
    if (COMPONENT_TAGS.includes(fiber.tag) && fiber.flags & PERFORMED_WORK_FLAG) {
      const { displayName, name, render } = fiber.type;
      const key = displayName || name || render?.name || 'Anonymous';
      rendersByName[key] = (rendersByName[key] ?? 0) + 1;
    }
    // A skipped subtree keeps its fibers, with the flags of an earlier commit.
    if (fiber.child !== fiber.alternate?.child) getChildren(fiber).forEach(countRenders);
  }

  function countMounted(fiber): number {
    const ownCount = COMPONENT_TAGS.includes(fiber.tag) ? 1 : 0;
    return getChildren(fiber).reduce((total, child) => total + countMounted(child), ownCount);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(_rendererId, root) {
      appRoot = root;
      countRenders(root.current);
    },
  };
  window.takeRenderCounts = () => {
    const counts = { mountedCount: countMounted(appRoot.current), rendersByName };
    rendersByName = {};
    return counts;
  };
}

/** Call it before the app loads. */
export async function installRenderCounter(page: Page): Promise<void> {
  await page.addInitScript(installDevToolsHook);
}

/** Returns the counts and resets them. */
export function takeRenderCounts(page: Page): Promise<RenderCounts> {
  return page.evaluate(() => window.takeRenderCounts());
}
