type PaginatedDocument = { html: string; pageCount: number };

/**
 * Runs in the preview's web view. It distributes the children of `#blocks` over pages of a fixed
 * size and posts a `PaginatedDocument` as JSON. That static HTML is what gets printed, because
 * expo-print runs no script on Android, and WebKit neither repeats footers nor counts pages.
 *
 * A block that does not fit moves to the next page. Only a block taller than a page is split,
 * inside its `data-splittable` elements; the style sheet decides what else its `.continuation` repeats.
 *
 * This is a string because Hermes keeps no source text of functions.
 */
const PAGINATION_SCRIPT = `
const MIN_FRAGMENT_HEIGHT = 80;
const MAX_UNSPLIT_CHILD_HEIGHT = 400;
// Room for the padding and borders below the last line of a split block.
const SPLIT_MARGIN = 32;

function appendPage() {
  const page = document.getElementById("page").content.firstElementChild.cloneNode(true);
  document.body.append(page);
  return page.querySelector(".page-content");
}

function getBottom(elementOrRange) {
  return elementOrRange.getBoundingClientRect().bottom;
}

function findFirstCharacterBelow(element, limit) {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    for (let offset = 0; offset < walker.currentNode.length; offset++) {
      range.setStart(walker.currentNode, offset);
      range.setEnd(walker.currentNode, offset + 1);
      if (getBottom(range) > limit) return range;
    }
  }
  range.setStartAfter(element);
  return range;
}

function findOverflowRange(container, limit) {
  let range = document.createRange();
  const child = [...container.children].find((element) => getBottom(element) > limit);
  if (!child) return range;

  const { top, height } = child.getBoundingClientRect();
  if (height > MAX_UNSPLIT_CHILD_HEIGHT && limit - top > MIN_FRAGMENT_HEIGHT) {
    range = findFirstCharacterBelow(child, limit);
  } else {
    // The last row of a long list takes the row before it to the next page.
    const isWidow = child === container.lastElementChild && container.childElementCount > 2;
    range.setStartBefore(isWidow ? child.previousElementSibling : child);
  }
  range.setEndAfter(container.lastElementChild);
  return range;
}

function splitBlock(block, limit) {
  const continuation = block.cloneNode(true);
  continuation.classList.add("continuation");
  const sources = [...block.querySelectorAll("[data-splittable]")];
  const targets = [...continuation.querySelectorAll("[data-splittable]")];
  const ranges = sources.map((source) => findOverflowRange(source, limit));
  ranges.forEach((range, index) => targets[index].replaceChildren(range.extractContents()));
  for (const container of [...sources, ...targets]) {
    container.hidden = container.childElementCount === 0;
  }
  return targets.every((target) => target.hidden) ? null : continuation;
}

function distributeBlocks(blocks) {
  let content = appendPage();
  while (blocks.length > 0) {
    const block = blocks.shift();
    if (block.classList.contains("continuation")) content = appendPage();
    content.append(block);
    if (getBottom(block) > getBottom(content) && content.childElementCount > 1) {
      content = appendPage();
      content.append(block);
    }
    if (getBottom(block) > getBottom(content)) {
      const continuation = splitBlock(block, getBottom(content) - SPLIT_MARGIN);
      if (continuation) blocks.unshift(continuation);
    }
  }
}

function numberPages(pages) {
  pages.forEach((page, index) => {
    for (const label of page.querySelectorAll(".page-number")) {
      label.textContent = label.textContent
        .replace("PAGE_NUMBER", index + 1)
        .replace("PAGE_COUNT", pages.length);
    }
  });
}

async function paginateDocument() {
  await Promise.allSettled([...document.fonts].map((font) => font.load()));
  distributeBlocks([...document.getElementById("blocks").content.children]);
  const pages = document.querySelectorAll(".page");
  numberPages(pages);

  // Forcing a layout while parsing makes the load event, which starts printing, wait for the fonts.
  const layoutScript = document.createElement("script");
  layoutScript.textContent = "document.body.offsetHeight";
  document.body.replaceChildren(...pages, layoutScript);

  const html = "<!doctype html>" + document.documentElement.outerHTML;
  window.ReactNativeWebView.postMessage(JSON.stringify({ html, pageCount: pages.length }));
}

window.addEventListener("load", paginateDocument);
`;

export type { PaginatedDocument };
export { PAGINATION_SCRIPT };
