/*
 * react-native-web's system font stack names BlinkMacSystemFont, which only
 * macOS has. Where Inter is installed, it stands in for a phone's font.
 */
@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 400;
  src: local('Inter Regular'), local('Inter-Regular');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 500;
  src: local('Inter Medium'), local('Inter-Medium');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 600;
  src: local('Inter SemiBold'), local('Inter-SemiBold');
}

@font-face {
  font-family: BlinkMacSystemFont;
  font-weight: 700;
  src: local('Inter Bold'), local('Inter-Bold');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has no scrollbar gutter and draws no outline on a focused field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * A phone keeps the layout of a covered screen. Under `display: none`, a list
 * would measure 0 and lose its scroll position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.preview-overlay {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  padding-top: env(safe-area-inset-top);
  background: #f3f4f6;
}

.preview-overlay > button {
  align-self: flex-start;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: #1d4ed8;
  font: 17px system-ui;
}

.preview-overlay > iframe {
  flex: 1;
  border: 0;
  background: #fff;
}

.preview-mail {
  position: fixed;
  top: calc(env(safe-area-inset-top) + 8px);
  right: 8px;
  z-index: 10000;
  max-width: calc(100% - 80px);
  padding: 12px 16px;
  border-radius: 14px;
  background: #111827;
  color: #fff;
  font: 14px system-ui;
}

.preview-prompt {
  display: grid;
  gap: 8px;
  width: 220px;
  border: 0;
  border-radius: 14px;
  font: 15px system-ui;
  text-align: center;
}

.preview-prompt > button {
  min-height: 44px;
  font: inherit;
}
