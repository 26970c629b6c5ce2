<resources>
    <string name="app_name">Riwaq</string>
</resources>
