<resources>
    <color name="page_background">#F6F5FC</color>
    <color name="accent">#4F46E5</color>
</resources>
