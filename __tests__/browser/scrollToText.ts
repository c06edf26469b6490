export function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate((element) => {
      element.style.scrollMarginTop = '40px';
      element.scrollIntoView();
    });
}
