<resources>
    <color name="background">#FBF7F1</color>
    <color name="primary">#B4471F</color>
    <color name="icon_background">#B4471F</color>
</resources>
