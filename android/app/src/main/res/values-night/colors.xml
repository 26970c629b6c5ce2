<resources>
    <color name="page_background">#0F0C20</color>
    <color name="accent">#A5A0FF</color>
</resources>
