<resources>
    <string name="app_name">Haulnote</string>
</resources>
