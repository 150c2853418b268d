@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
html,
body,
#phone {
  height: 100%;
  margin: 0;
}
#phone {
  display: flex;
  overflow: hidden;
  background: #f8fafc;
}
#panel {
  display: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* In a wide window the body is the phone. Its transform keeps sheets and modals inside the frame. */
@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    background: #e2e8f0;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    transform: translateX(-190px);
    border-radius: 2px;
    box-shadow: 0 0 0 12px #0f172a;
  }
  #panel {
    position: absolute;
    top: -12px;
    left: calc(100% + 40px);
    display: grid;
    gap: 12px;
    width: 330px;
    max-height: calc(100% + 24px);
    overflow-y: auto;
    font:
      14px system-ui,
      sans-serif;
    color: #0f172a;
  }
  #panel section {
    display: grid;
    gap: 10px;
    padding: 14px;
    border-radius: 14px;
    background: #fff;
    overflow-wrap: anywhere;
  }
  #panel h2 {
    margin: 0;
    font-size: 12px;
    letter-spacing: 0.6px;
    text-transform: uppercase;
    color: #475569;
  }
  #panel p {
    margin: 0;
    color: #475569;
  }
  #panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  #panel :is(button, select) {
    padding: 6px 10px;
    border: 1px solid #cbd5e1;
    border-radius: 8px;
    background: #fff;
    font: inherit;
  }
}
