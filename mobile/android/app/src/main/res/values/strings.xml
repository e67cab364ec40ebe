<resources>
    <string name="app_name">Sunward</string>
</resources>
