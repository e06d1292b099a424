/** The notch and the home bar of an iPhone 14, whose screen is the suite's viewport. */
const insets = { top: 47, bottom: 34 };

/** Gives a page a notch and a home bar, as `env(safe-area-inset-*)` reports them. */
export async function addSystemBars(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

/** The words of every text and control that shows under the notch or the home bar, and cannot be scrolled clear. */
export const underSystemBars = (page) =>
  page.evaluate((bars) => {
    const hasOwnText = (element) => [...element.childNodes].some((node) => node.nodeValue?.trim());
    const isControl = (element) => element.matches('button, a, input, textarea, select, [role=img]');

    function isCovered(element) {
      let { top, bottom } = element.getBoundingClientRect();
      let scrollsFurther = false;
      for (let box = element.parentElement; box; box = box.parentElement) {
        const { overflowY } = getComputedStyle(box);
        if (overflowY === 'visible') continue;
        const edges = box.getBoundingClientRect();
        top = Math.max(top, edges.top);
        bottom = Math.min(bottom, edges.bottom);
        scrollsFurther ||= overflowY === 'auto' && box.scrollHeight - box.scrollTop - box.clientHeight > 1;
      }
      if (bottom <= top) return false;
      return top < bars.top || (bottom > innerHeight - bars.bottom && !scrollsFurther);
    }

    return [...document.body.querySelectorAll('*')]
      .filter((element) => (hasOwnText(element) || isControl(element)) && element.checkVisibility())
      .filter(isCovered)
      .map((element) => element.ariaLabel ?? element.textContent);
  }, insets);
