<resources>
    <color name="bootsplash_background">#0f3f24</color>
    <color name="accent">#16A34A</color>
</resources>
