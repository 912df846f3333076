html,
body {
    height: 100%;
    margin: 0;
    overflow: hidden;
    background: light-dark(#fff, #0a0a0a);
}

#root {
    display: flex;
    height: 100%;
}

/* Native text aligns by the layout direction, not by its own first letter. */
#root [dir='auto']:not(input, textarea) {
    direction: inherit;
}

#root :is(input, textarea, [tabindex='-1']) {
    outline: none;
}

#panel,
#announcer {
    font:
        14px/1.5 Inter,
        sans-serif;
}

#announcer {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
}

#panel {
    display: none;
}

/* On a desktop the app is a phone-width column with the scenario panel beside it. */
@media (min-width: 720px) {
    body {
        display: flex;
        gap: 40px;
        align-items: center;
        justify-content: center;
        background: light-dark(#e5e5e5, #202020) !important;
    }

    #root {
        width: 390px;
        max-height: 844px;
        overflow: hidden;
        border-radius: 36px;
    }

    #panel {
        display: grid;
        gap: 4px;
        width: 240px;
    }

    #panel h2 {
        margin: 12px 0 0;
        font-size: 14px;
    }

    #panel a {
        color: light-dark(#a3401a, #ffae85);
    }
}
