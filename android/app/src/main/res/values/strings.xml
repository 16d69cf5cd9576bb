<resources>
    <string name="app_name">Textward</string>
</resources>
