// Runs in the browser, before the app.
{
  const TARGET = 48;
  const PATIENCE_MS = 30_000;
  let requests = 0;
  const fetchAsUsual = window.fetch;
  window.fetch = (...given) => {
    requests++;
    return fetchAsUsual(...given).finally(() => requests--);
  };

  const shown = (selector) => [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const named = (element) => (element.ariaLabel ?? element.textContent).slice(0, 60);
  const nextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

  function scrollsSideways(element) {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (overflowX === 'auto' && overflowY === 'hidden') || scrollsSideways(element.parentElement);
  }

  function overflows(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    return isOutside || (element.matches('div[dir]') && element.scrollWidth > element.clientWidth + 1);
  }

  const brokenWords = (element) =>
    [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.data.matchAll(/[^\s/–-]+/g)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size > 1;
        }),
      );

  function isTooSmall(element) {
    // The whole of a row takes the tap that its title names.
    const { width, height } = (element.closest('[data-testid=row][tabindex]') ?? element).getBoundingClientRect();
    // A field's border is outside it.
    return Math.min(width, height) < TARGET - 2.5;
  }

  window.tour = {
    /** As Back and Forward do, which is faster than loading the app again. */
    go(address) {
      history.pushState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    async settle() {
      const isBusy = () =>
        requests > 0 ||
        shown('[role=heading]').length === 0 ||
        shown('[role=progressbar]:not([aria-valuenow])').length > 0;
      const limit = Date.now() + PATIENCE_MS;
      for (let calmFrames = 0; calmFrames < 4; calmFrames = isBusy() ? 0 : calmFrames + 1) {
        if (Date.now() > limit) throw new Error(`${location.pathname} did not finish loading`);
        await nextFrame();
      }
      await document.fonts.ready;
    },
    layoutFaults: () => [
      ...shown('[dir], input, svg, [role=button]')
        .filter(overflows)
        .map((element) => `overflows: ${named(element)}`),
      ...shown('[dir]')
        .flatMap(brokenWords)
        .map(([word]) => `broken across lines: ${word}`),
      ...shown('input, [role=button], [role=link], [role=tab], [role=checkbox], [role=radio]')
        .filter(isTooSmall)
        .map((element) => `too small to tap: ${named(element)}`),
    ],
    async axeFaults() {
      const { violations } = await window.axe.run({ resultTypes: ['violations'] });
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    },
  };
}
