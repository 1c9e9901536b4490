@import './panel/surfaces/surfaces.css';

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #cfc4b2;
  color: #2b2118;
  font:
    14px/1.45 -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100dvh - 32px);
  border: 5px solid #17120e;
  border-radius: 28px;
}
aside {
  display: flex;
  gap: 40px;
  max-height: min(854px, 100dvh - 22px);
}
aside > * {
  flex: none;
  overflow-y: auto;
}
.controls {
  width: 340px;
}
h1 {
  margin: 0;
  font: 30px/36px Bitter-Bold;
}
h2 {
  margin: 20px 0 8px;
  font: 17px/22px Bitter-Bold;
}
button {
  margin: 0 8px 8px 0;
  padding: 10px 14px;
  border: 0;
  border-radius: 10px;
  background: #fffcf6;
  font: inherit;
  cursor: pointer;
}

@media (max-width: 1220px) {
  aside {
    flex-direction: column;
    gap: 20px;
    overflow-y: auto;
  }
  .lock-screen {
    order: 1;
  }
}

@media (max-width: 840px) {
  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
  aside {
    display: none;
  }
}
