// Wider than a tablet in portrait, which shows the app's own tablet layout.
const MIN_FRAMED_WIDTH_PX = 1100;

function showLayout(templateId) {
  document.body.append(document.getElementById(templateId).content);
}

const isTopWindow = window === window.top;

if (isTopWindow) {
  new EventSource('/preview/reloads').addEventListener('message', () => {
    const appWindow = document.querySelector('.phone')?.contentWindow ?? window;
    appWindow.location.reload();
  });
} else {
  document.body.classList.add('in-frame');
}

if (isTopWindow && window.innerWidth >= MIN_FRAMED_WIDTH_PX) {
  // The app sizes itself from the window, so only an iframe gives it a phone's dimensions.
  showLayout('framed-layout');
  document.querySelector('.phone').src = window.location.href;
} else {
  showLayout('app-layout');
  await import('/preview/bundle/app.js');
}
