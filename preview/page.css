html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #090a0b;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 480px;
  margin: 0 auto;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

#home-screen:not([hidden]) {
  display: flex;
  padding-left: 16px;
  background: #281e04;
  color: #f5c344;
  font:
    14px/20px system-ui,
    sans-serif;
}

#home-screen p {
  margin: 8px 0;
}

#home-screen button {
  flex: 0 0 56px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: bold;
}

#home-screen.read span,
#home-screen.read button {
  display: none;
}

#home-screen.read p {
  margin: 2px 0;
}
