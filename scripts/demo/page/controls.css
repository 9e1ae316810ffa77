body {
  display: flex;
  flex-direction: column;
}
body > #root {
  flex: 1;
  min-height: 0;
}
#demo-bar,
#demo-controls {
  font:
    14px/1.3 system-ui,
    sans-serif;
  & :is(a, button, select, summary) {
    box-sizing: border-box;
    min-height: 44px;
    padding: 12px;
    font: inherit;
    cursor: pointer;
  }
  & :is(a, button, select) {
    flex: none;
    border: 1px solid GrayText;
    border-radius: 10px;
    color: CanvasText;
    background: Canvas;
  }
  & :is(h1, p) {
    margin: 0;
  }
}
#demo-bar {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 4px 12px;
  font-size: 13px;
  color: black;
  background: gold;
}
#demo-controls {
  box-sizing: border-box;
  width: 430px;
  padding: 0 16px 16px;
  border: 3px solid gold;
  border-radius: 16px;
  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
  & a {
    text-align: center;
    text-decoration: none;
  }
  & form {
    display: flex;
    flex-direction: column;
  }
  & header {
    position: sticky;
    top: 0;
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 12px 0;
    background: Canvas;
  }
  & :is(h1, h2) {
    font-size: 18px;
  }
  & :is(a, label, h2, form > button) {
    margin: 14px 0 4px;
  }
  & :is(pre, summary) {
    margin: 0;
    padding-left: 0;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
