<resources>
    <string name="app_name">رواق</string>
</resources>
